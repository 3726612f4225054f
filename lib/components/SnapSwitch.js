import {useSetting} from '../hooks';
import SwitchRow from './SwitchRow';

/** Switches the `isSnappingEnabled` setting. */
export default function SnapSwitch() {
  const [isEnabled, setIsEnabled] = useSetting('isSnappingEnabled');
  return (
    <SwitchRow
      label="Snap arrows"
      description="To every 15° and to size 1"
      value={isEnabled}
      onChange={setIsEnabled}
    />
  );
}
