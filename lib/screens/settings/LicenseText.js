import {ScreenScrollView, Text} from '../../components';

/** The name and the full license of one font or package. */
export default function LicenseText({license: {name, text}}) {
  return (
    <ScreenScrollView tabIndex={0}>
      <Text role="heading" variant="bodyBold">
        {name}
      </Text>
      <Text variant="caption" color="secondary">
        {text}
      </Text>
    </ScreenScrollView>
  );
}
