import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import ListRow from '../../components/ListRow';
import MenuSheet from '../../components/MenuSheet';
import RowGroup from '../../components/RowGroup';
import SectionHeading from '../../components/SectionHeading';
import ToggleRow from '../../components/ToggleRow';
import Typography from '../../components/Typography';
import { useServices } from '../../context/ServicesContext';
import { useOpenSheet } from '../../context/SheetContext';
import useOpenUrl from '../../hooks/useOpenUrl';
import useRequireUnlock from '../../hooks/useRequireUnlock';
import useRunAction from '../../hooks/useRunAction';
import { strings } from '../../i18n';
import { disableLock, enableDeviceLock, selectHasPin, selectIsLockEnabled } from '../../store/lock';
import useEnableLock from '../lock/useEnableLock';

const text = strings.settings;

const PIN_MENU = {
  title: text.pin.title,
  subtitle: text.pin.subtitle,
  options: [
    { value: 'change', icon: 'keypad', title: text.pin.change },
    {
      value: 'remove',
      icon: 'close-circle',
      title: text.pin.remove,
      detail: text.pin.removeDetail,
      isDestructive: true,
    },
  ],
};

export default function SafetySection() {
  const navigation = useNavigation();
  const { apiBaseUrl, biometrics } = useServices();
  const openUrl = useOpenUrl();
  const isLockEnabled = useSelector(selectIsLockEnabled);
  const hasPin = useSelector(selectHasPin);
  // No toast: the switch shows the result, and a toast would cover the warning below it.
  const enableLock = useEnableLock();
  const openSheet = useOpenSheet();
  const requireUnlock = useRequireUnlock();
  const runAction = useRunAction();

  const turnLockOff = () => runAction(disableLock(), strings.lock.disabledToast);

  async function toggleLock(isOn) {
    if (isOn) await enableLock();
    else if (await requireUnlock()) await turnLockOff();
  }

  async function editPin() {
    const choice = hasPin ? await openSheet(MenuSheet, PIN_MENU) : 'change';
    if (!choice || !(await requireUnlock())) return;
    if (choice === 'change') navigation.navigate('PinSetup');
    else if (!(await biometrics.isAvailable())) await turnLockOff();
    else await runAction(enableDeviceLock(), strings.lock.pinRemovedToast);
  }

  return (
    <>
      <SectionHeading>{text.safetyHeading}</SectionHeading>
      <RowGroup>
        <ToggleRow
          icon="finger-print"
          title={text.appLock}
          isOn={isLockEnabled}
          onChange={toggleLock}
        />
        <ListRow
          icon="keypad"
          title={text.pin.title}
          value={hasPin ? text.on : text.off}
          onPress={editPin}
        />
        <ListRow icon="heart" title={text.support} onPress={() => navigation.navigate('Support')} />
        <ListRow
          role="link"
          icon="shield-checkmark"
          title={text.privacy}
          onPress={() => openUrl(`${apiBaseUrl}/privacy`)}
        />
      </RowGroup>
      {isLockEnabled && (
        <Typography variant="caption" color="caption">
          {hasPin ? text.pin.savedPasswordWarning : text.pin.passcodeWarning}
        </Typography>
      )}
    </>
  );
}
