import { ActivityIndicator } from 'react-native';

import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import ErrorNotice from '../../components/ErrorNotice';
import FormScreen from '../../components/forms/FormScreen';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import RowGroup from '../../components/RowGroup';
import { useAppearance } from '../../context/AppearanceContext';
import { useOpenSheet } from '../../context/SheetContext';
import useRunAction from '../../hooks/useRunAction';
import useThunkResult from '../../hooks/useThunkResult';
import { strings } from '../../i18n';
import { fetchSignIns, revokeOtherSignIns, revokeSignIn } from '../../store/account';
import { formatTimestamp } from '../../utils/formatDate';

const text = strings.account.devices;

function DeviceRow({ signIn, onSignOut }) {
  const { id, deviceName, isCurrent, createdAt, lastUsedAt } = signIn;
  const name = deviceName || text.unnamed;
  if (isCurrent) return <ListRow icon="phone-portrait" title={name} detail={text.current} />;
  return (
    <ListRow
      icon="phone-portrait-outline"
      title={name}
      detail={text.activity(formatTimestamp(lastUsedAt), formatTimestamp(createdAt))}
      trailing={
        <IconButton
          icon="log-out-outline"
          color="error"
          label={text.signOut(name)}
          onPress={() => onSignOut(text.confirmTitle(name), revokeSignIn(id))}
        />
      }
    />
  );
}

export default function DevicesScreen({ navigation }) {
  const { colors } = useAppearance();
  const openSheet = useOpenSheet();
  const runAction = useRunAction();
  const { value: signIns, error, reload } = useThunkResult(fetchSignIns);

  async function confirmSignOut(title, thunk) {
    const isConfirmed = await openSheet(ConfirmSheet, {
      title,
      message: text.confirmMessage,
      confirmLabel: strings.account.signOut.action,
      isDestructive: true,
    });
    if (isConfirmed && (await runAction(thunk, text.signedOutToast))) reload();
  }

  return (
    <FormScreen title={text.title} intro={signIns && text.intro}>
      <ErrorNotice error={error} onRetry={reload} />
      {!signIns && !error && <ActivityIndicator aria-label={text.loading} color={colors.accent} />}
      {signIns && (
        <RowGroup>
          {signIns.map((signIn) => (
            <DeviceRow key={signIn.id} signIn={signIn} onSignOut={confirmSignOut} />
          ))}
        </RowGroup>
      )}
      {signIns?.length === 1 && <Notice icon="shield-checkmark" message={text.onlyThis} />}
      {signIns?.length > 1 && (
        <>
          <Notice message={text.unknownAdvice} />
          <Button
            variant="secondary"
            label={strings.account.password.title}
            onPress={() => navigation.replace('ChangePassword')}
          />
          <Button
            variant="dangerLink"
            label={text.signOutOthers}
            onPress={() => confirmSignOut(text.confirmOthersTitle, revokeOtherSignIns())}
          />
        </>
      )}
    </FormScreen>
  );
}
