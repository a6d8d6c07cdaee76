let answer: Promise<boolean> | undefined;

async function ask(): Promise<boolean> {
  const granted = await navigator.storage.persist();
  // Safari exempts an installed app from its seven days, whatever it answers.
  return granted || matchMedia('(display-mode: standalone)').matches;
}

/** Once a visit, since a browser may put the question to the user. */
export const askToKeepData = (): Promise<boolean> => (answer ??= ask().catch(() => false));
