import {StyleSheet, View} from 'react-native';

import {Text} from '../../components';
import {describeFile} from '../../components/output';
import {planOutput} from '../../exporter/output-plan';
import {spacing} from '../../theme';

/** A longer name gets a smaller font, so that all of it fits on a small phone. */
const MAX_TITLE_LENGTH = 30;

const styles = StyleSheet.create({
  caption: {gap: spacing.xs},
  text: {textAlign: 'center'},
  longName: {fontSize: 17, lineHeight: 22},
});

const formatFileSize = (byteCount) =>
  byteCount < 1e6
    ? `${Math.ceil(byteCount / 1e3)} KB`
    : `${(byteCount / 1e6).toFixed(1)} MB`;

/** The project's name above the details of the file of `request`. `fileSize` is in bytes. */
export default function OutputCaption({request, fileSize}) {
  const {name} = request.project;
  const {durationSec} = planOutput(request);
  const details = [
    describeFile(request),
    durationSec && `${durationSec} s`,
    fileSize && formatFileSize(fileSize),
  ];
  return (
    <View style={styles.caption}>
      <Text
        variant="title"
        numberOfLines={3}
        style={[
          styles.text,
          name.length > MAX_TITLE_LENGTH && styles.longName,
        ]}>
        {name}
      </Text>
      <Text variant="caption" color="secondary" style={styles.text}>
        {details.filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}
