import { useNavigation } from '@react-navigation/native';

import { strings } from '../i18n';
import EmptyState from './EmptyState';
import Screen from './Screen';
import ScreenBody from './ScreenBody';
import ScreenHeader from './ScreenHeader';

/** Replaces a screen whose record was deleted while it was open. */
export default function MissingRecordScreen({ title, message }) {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader />
      <ScreenBody>
        <EmptyState
          icon="leaf"
          title={title}
          message={message}
          actionLabel={strings.common.goBack}
          onAction={navigation.goBack}
        />
      </ScreenBody>
    </Screen>
  );
}
