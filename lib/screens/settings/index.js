export {default as LicensesScreen} from './LicensesScreen';
export {default as SettingsScreen} from './SettingsScreen';
