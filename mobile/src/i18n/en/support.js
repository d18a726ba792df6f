export default {
  title: 'Get support',
  subtitle: 'Always free, and here even offline',
  intro: 'You don’t need to be sure, or in danger right now, to talk to someone.',
  cardTitle: 'You don’t have to hold this alone',
  cardMessage: 'These people listen, free and in confidence.',
  emergency: (numbers) =>
    `In immediate danger, call ${numbers.join(' or ') || 'your local emergency number'}.`,
  emergencyHeading: 'In immediate danger',
  emergencyServices: 'Emergency services',
  headings: {
    abuse: 'If someone hurts, scares or controls you',
    self_harm: 'If you’re thinking of suicide or self-harm',
  },
  historyNote: 'Calls, texts and links can show in your phone’s history.',
  moreSupport: 'More support',
  dismiss: 'Dismiss',

  call: (name, number) => `Call ${name}, ${number}`,
  text: (name, number, keyword) => `Text ${name}, ${keyword ? `${keyword} to ` : ''}${number}`,
  visit: (name, site) => `Open ${name}, ${site}`,
  textTitle: (keyword) => (keyword ? `Text ${keyword}` : 'Send a text'),
  websiteTitle: 'Website',
  textDetail: (number, keyword) => (keyword ? `Text ${keyword} to ${number}` : `Text ${number}`),

  region: 'Region',
  regionTitle: 'Where are you?',
  nationHelpline: (nation) => `Abuse helpline, ${nation}`,
  regions: {
    US: 'United States',
    GB: 'United Kingdom',
    'GB-ENG': 'England',
    'GB-SCT': 'Scotland',
    'GB-WLS': 'Wales',
    'GB-NIR': 'Northern Ireland',
    CA: 'Canada',
    AU: 'Australia',
    IE: 'Ireland',
    NZ: 'New Zealand',
    other: 'Somewhere else',
  },

  errors: {
    contact_unavailable: 'This phone couldn’t open that. You can use the details on another one.',
  },
};
