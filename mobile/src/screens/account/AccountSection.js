import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import ListRow from '../../components/ListRow';
import MenuSheet from '../../components/MenuSheet';
import RowGroup from '../../components/RowGroup';
import SectionHeading from '../../components/SectionHeading';
import { useOpenSheet } from '../../context/SheetContext';
import useRunAction from '../../hooks/useRunAction';
import { strings } from '../../i18n';
import { selectUser, signOut } from '../../store/session';
import SignOutSheet from './SignOutSheet';

const text = strings.account;

/** The account's rows in Settings. */
export default function AccountSection() {
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const runAction = useRunAction();
  const { email, isEmailConfirmed } = useSelector(selectUser);

  async function chooseCredential() {
    const routeName = await openSheet(MenuSheet, {
      title: text.credentials,
      options: [
        { value: 'ChangeEmail', icon: 'mail', title: text.email.title, detail: email },
        { value: 'ChangePassword', icon: 'lock-closed', title: text.password.title },
      ],
    });
    if (routeName) navigation.navigate(routeName);
  }

  async function confirmSignOut() {
    if (await openSheet(SignOutSheet)) await runAction(signOut());
  }

  return (
    <>
      <SectionHeading>{text.heading}</SectionHeading>
      <RowGroup>
        <ListRow icon="mail" title={text.credentials} onPress={chooseCredential} />
        <ListRow
          icon="key"
          title={text.recovery.title}
          value={isEmailConfirmed ? text.recovery.on : text.recovery.off}
          onPress={() => navigation.navigate('Recovery')}
        />
        <ListRow
          icon="phone-portrait"
          title={text.devices.title}
          onPress={() => navigation.navigate('Devices')}
        />
        <ListRow icon="log-out" title={text.signOut.action} onPress={confirmSignOut} />
        <ListRow
          isDestructive
          icon="trash"
          title={text.deletion.title}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </>
  );
}
