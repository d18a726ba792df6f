/**
 * The bundled helplines, by region and crisis kind. A contact is `{type, name, address, keyword?,
 * nation?}`. Confirm each on its organisation's site before a release (docs/release-checklist.md).
 */
import { strings } from '../../i18n';

function listContacts(name, { phone, sms, keyword, site }) {
  return [
    { type: 'call', name, address: phone },
    { type: 'text', name, address: sms, keyword },
    { type: 'visit', name, address: site },
  ].filter((contact) => contact.address);
}

const SAMARITANS = listContacts('Samaritans', { phone: '116 123' });
const UNITED_KINGDOM = {
  emergencyNumbers: ['999'],
  self_harm: [...SAMARITANS, ...listContacts('Shout', { sms: '85258', keyword: 'SHOUT' })],
};
const DIRECTORY = listContacts('Find A Helpline', { site: 'findahelpline.com' });

const RESOURCES_BY_NATION = {
  'GB-ENG': {
    ...UNITED_KINGDOM,
    abuse: listContacts('National Domestic Abuse Helpline', {
      phone: '0808 2000 247',
      site: 'nationaldahelpline.org.uk',
    }),
  },
  'GB-SCT': {
    ...UNITED_KINGDOM,
    abuse: listContacts('Domestic Abuse and Forced Marriage Helpline', {
      phone: '0800 027 1234',
      site: 'sdafmh.org.uk',
    }),
  },
  'GB-WLS': {
    ...UNITED_KINGDOM,
    abuse: listContacts('Live Fear Free', {
      phone: '0808 80 10 800',
      site: 'gov.wales/live-fear-free',
    }),
  },
  'GB-NIR': {
    ...UNITED_KINGDOM,
    abuse: listContacts('Domestic and Sexual Abuse Helpline', {
      phone: '0808 802 1414',
      site: 'dsahelpline.org',
    }),
    self_harm: [
      ...listContacts('Lifeline', { phone: '0808 808 8000' }),
      ...UNITED_KINGDOM.self_harm,
    ],
  },
};

/** A device reports only 'GB', so that region lists the abuse helpline of every nation. */
const NATION_HELPLINES = Object.entries(RESOURCES_BY_NATION).map(([nation, { abuse }]) => ({
  ...abuse[0],
  name: strings.support.nationHelpline(strings.support.regions[nation]),
  nation,
}));

export const RESOURCES_BY_REGION = {
  US: {
    emergencyNumbers: ['911'],
    abuse: listContacts('National Domestic Violence Hotline', {
      phone: '1-800-799-7233',
      sms: '88788',
      keyword: 'START',
      site: 'thehotline.org',
    }),
    self_harm: listContacts('988 Lifeline', { phone: '988', sms: '988', site: '988lifeline.org' }),
  },
  GB: { ...UNITED_KINGDOM, abuse: NATION_HELPLINES },
  ...RESOURCES_BY_NATION,
  CA: {
    emergencyNumbers: ['911'],
    abuse: listContacts('ShelterSafe', { site: 'sheltersafe.ca' }),
    self_harm: listContacts('988 Suicide Crisis Helpline', {
      phone: '988',
      sms: '988',
      site: '988.ca',
    }),
  },
  AU: {
    emergencyNumbers: ['000'],
    abuse: listContacts('1800RESPECT', {
      phone: '1800 737 732',
      sms: '0458 737 732',
      site: '1800respect.org.au',
    }),
    self_harm: listContacts('Lifeline', { phone: '13 11 14', sms: '0477 13 11 14' }),
  },
  IE: {
    emergencyNumbers: ['112', '999'],
    abuse: listContacts('Women’s Aid', { phone: '1800 341 900', site: 'womensaid.ie' }),
    self_harm: [...SAMARITANS, ...listContacts('Text line', { sms: '50808', keyword: 'HELLO' })],
  },
  NZ: {
    emergencyNumbers: ['111'],
    abuse: listContacts('Women’s Refuge', { phone: '0800 733 843', site: 'womensrefuge.org.nz' }),
    self_harm: listContacts('1737', { phone: '1737', sms: '1737', site: '1737.org.nz' }),
  },
  other: { emergencyNumbers: [], abuse: DIRECTORY, self_harm: DIRECTORY },
};

export const CRISIS_KINDS = ['abuse', 'self_harm'];

export function getContactUrl({ type, address, keyword }) {
  if (type === 'visit') return `https://${address}`;
  const digits = address.replace(/\D/g, '');
  if (type === 'call') return `tel:${digits}`;
  // iOS reads the body after '&' and Android after '?'.
  return keyword ? `sms:${digits}?&body=${keyword}` : `sms:${digits}`;
}
