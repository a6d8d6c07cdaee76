export { CurveChart as Chart } from './CurveChart';
