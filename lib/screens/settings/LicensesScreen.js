import {Header, Screen} from '../../components';
import LicenseList from './LicenseList';
import LicenseText from './LicenseText';

/** Lists the fonts and packages in the app, or shows the text of the route's `license` param. */
export default function LicensesScreen({navigation, route}) {
  const license = route.params?.license;
  return (
    <Screen header={<Header title={license ? 'License' : 'Licenses'} />}>
      {license ? (
        <LicenseText license={license} />
      ) : (
        <LicenseList
          onSelect={(item) => navigation.push('Licenses', {license: item})}
        />
      )}
    </Screen>
  );
}
