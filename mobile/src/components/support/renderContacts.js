import { View } from 'react-native';

import useOpenUrl from '../../hooks/useOpenUrl';
import { strings } from '../../i18n';
import { createStyleHook, radii, sizes } from '../../theme';
import Icon from '../Icon';
import ListRow from '../ListRow';
import { getContactUrl } from './supportResources';

const ICONS = { call: 'call', text: 'chatbubble', visit: 'globe-outline' };

/** A row that follows another of the same helpline is titled with its means instead of the name. */
function describeContact({ type, name, address, keyword }, isContinuation) {
  const text = strings.support;
  if (type === 'text' && isContinuation) return { title: text.textTitle(keyword), detail: address };
  if (type === 'text') return { title: name, detail: text.textDetail(address, keyword) };
  return { title: type === 'visit' && isContinuation ? text.websiteTitle : name, detail: address };
}

/** One way to reach a helpline. A tap opens the dialler, the messages app or the browser. */
function ContactRow({ contact, isContinuation }) {
  const styles = useStyles();
  const openUrl = useOpenUrl('contact_unavailable');
  const { type, name, address, keyword } = contact;

  return (
    <ListRow
      aria-label={strings.support[type](name, address, keyword)}
      {...describeContact(contact, isContinuation)}
      trailing={
        <View style={styles.action}>
          <Icon name={ICONS[type]} color="kind" />
        </View>
      }
      onPress={() => openUrl(getContactUrl(contact))}
    />
  );
}

/** Returns an array rather than a component, because RowGroup draws a rule between its children. */
export const renderContacts = (contacts) =>
  contacts.map((contact, index) => (
    <ContactRow
      key={getContactUrl(contact)}
      contact={contact}
      isContinuation={contact.name === contacts[index - 1]?.name}
    />
  ));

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
