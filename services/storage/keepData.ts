/** Resolves to whether the data is promised to stay. A phone never clears an app's by itself. */
export const askToKeepData = async (): Promise<boolean> => true;
