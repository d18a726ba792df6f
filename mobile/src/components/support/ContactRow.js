import { View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { strings } from '../../i18n';
import { createStyleHook, radii, sizes } from '../../theme';
import Icon from '../Icon';
import ListRow from '../ListRow';
import { showErrorToast } from '../ToastHost';
import { getContactUrl } from './supportResources';

const ICONS = { call: 'call', text: 'chatbubble', visit: 'globe-outline' };

/** One way to reach a helpline. A tap opens the dialler, the messages app or the browser. */
export default function ContactRow({ contact }) {
  const styles = useStyles();
  const { openUrl } = useServices();
  const { type, name, address, keyword } = contact;
  const openContact = () =>
    openUrl(getContactUrl(contact)).catch(() => showErrorToast({ code: 'link_unavailable' }));

  return (
    <ListRow
      aria-label={strings.support[type](name, address)}
      title={name}
      detail={type === 'text' ? strings.support.textDetail(address, keyword) : address}
      trailing={
        <View style={styles.action}>
          <Icon name={ICONS[type]} color="kind" />
        </View>
      }
      onPress={openContact}
    />
  );
}

export const renderContact = (contact) => (
  <ContactRow key={getContactUrl(contact)} contact={contact} />
);

const useStyles = createStyleHook((colors) => ({
  action: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.kindTint,
  },
}));
