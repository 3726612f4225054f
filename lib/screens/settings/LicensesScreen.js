import {Header, Screen, ScreenScrollView, Text} from '../../components';
import LicenseList from './LicenseList';

/** Lists the fonts and packages in the app, or shows the text of the route's `license` param. */
export default function LicensesScreen({navigation, route}) {
  const license = route.params?.license;
  return (
    <Screen header={<Header title={license ? 'License' : 'Licenses'} />}>
      {license ? (
        <ScreenScrollView tabIndex={0}>
          <Text role="heading" variant="bodyBold">
            {license.name}
          </Text>
          <Text variant="caption" color="secondary">
            {license.text}
          </Text>
        </ScreenScrollView>
      ) : (
        <LicenseList
          onSelect={(item) => navigation.push('Licenses', {license: item})}
        />
      )}
    </Screen>
  );
}
