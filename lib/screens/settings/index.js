export const LicensesScreen = () => null;
export const SettingsScreen = () => null;
