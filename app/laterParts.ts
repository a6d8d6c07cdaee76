// All that Home's first number does not need.
export { Celebration } from '@/components/modals/Celebration';

export { AboutScreen } from './AboutScreen';
export { AbsenceScreen } from './AbsenceScreen';
export { AdvancedScreen } from './AdvancedScreen';
export { DeskScreen } from './DeskScreen';
export { EmploymentScreen } from './EmploymentScreen';
export { EntryScreen } from './EntryScreen';
export { HistoryScreen } from './HistoryScreen';
export { LeavingScreen } from './LeavingScreen';
export { OnboardingScreen } from './OnboardingScreen';
export { OrdinaryWageScreen } from './OrdinaryWageScreen';
export { SettingsScreen } from './SettingsScreen';
export { WorkweekScreen } from './WorkweekScreen';
