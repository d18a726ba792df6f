import { useDispatch, useSelector } from 'react-redux';
import { z } from 'zod';

import Button from '../../components/Button';
import FormCard from '../../components/forms/FormCard';
import FormScreen from '../../components/forms/FormScreen';
import PasswordField from '../../components/forms/PasswordField';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import RowGroup from '../../components/RowGroup';
import useAccountForm from '../../hooks/useAccountForm';
import useIsOnline from '../../hooks/useIsOnline';
import useOpenStoreSubscriptions from '../../hooks/useOpenStoreSubscriptions';
import { strings } from '../../i18n';
import { deleteAccount } from '../../store/account';
import { selectIsSubscribed } from '../../store/subscription';
import { passwordSchema } from '../../utils/validation';

const text = strings.account.deletion;
const schema = z.object({ password: passwordSchema });

export default function DeleteAccountScreen() {
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const isSubscribed = useSelector(selectIsSubscribed);
  const openStoreSubscriptions = useOpenStoreSubscriptions();
  const form = useAccountForm({
    schema,
    defaultValues: { password: '' },
    onSubmit: ({ password }) => dispatch(deleteAccount(password)),
  });

  return (
    <FormScreen title={text.title} intro={text.intro}>
      <RowGroup>
        {Object.entries(text.consequences).map(([icon, consequence]) => (
          <ListRow key={icon} icon={icon} title={consequence} />
        ))}
      </RowGroup>
      {isSubscribed && (
        <>
          <Notice icon="card" message={text.billing} />
          <Button variant="link" label={text.openStore} onPress={openStoreSubscriptions} />
        </>
      )}
      <FormCard form={form} submitLabel={text.submit} submitVariant="danger" disabled={!isOnline}>
        <PasswordField form={form} label={strings.account.yourPassword} />
        {!isOnline && <Notice variant="offline" message={text.offline} />}
      </FormCard>
    </FormScreen>
  );
}
