import { Fragment } from 'react';

import ListRow from '../../components/ListRow';
import MenuSheet from '../../components/MenuSheet';
import Notice from '../../components/Notice';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScreenBody from '../../components/ScreenBody';
import ScreenHeader from '../../components/ScreenHeader';
import SectionHeading from '../../components/SectionHeading';
import { renderContacts } from '../../components/support/renderContacts';
import { CRISIS_KINDS, RESOURCES_BY_REGION } from '../../components/support/supportResources';
import useSupportRegion from '../../components/support/useSupportRegion';
import Typography from '../../components/Typography';
import { useOpenSheet } from '../../context/SheetContext';
import { strings } from '../../i18n';

const text = strings.support;
const REGION_OPTIONS = Object.keys(RESOURCES_BY_REGION).map((value) => ({
  value,
  title: text.regions[value],
}));

const toEmergencyContact = (address) => ({ type: 'call', name: text.emergencyServices, address });

/** Every helpline of the chosen region. It needs no account, vault or connection. */
export default function SupportScreen() {
  const openSheet = useOpenSheet();
  const { region, resources, changeRegion } = useSupportRegion();

  async function chooseRegion() {
    const nextRegion = await openSheet(MenuSheet, {
      title: text.regionTitle,
      options: REGION_OPTIONS,
      selectedValue: region,
    });
    if (nextRegion) changeRegion(nextRegion);
  }

  return (
    <Screen>
      <ScreenHeader title={text.title} subtitle={text.subtitle} />
      <ScreenBody>
        <Typography color="secondary">{text.intro}</Typography>
        <RowGroup>
          <ListRow
            icon="location"
            title={text.region}
            value={text.regions[region]}
            onPress={chooseRegion}
          />
        </RowGroup>
        <Notice icon="eye-outline" message={text.historyNote} />
        <SectionHeading>{text.emergencyHeading}</SectionHeading>
        <RowGroup variant="support">
          {renderContacts(resources.emergencyNumbers.map(toEmergencyContact))}
          {resources.emergencyNumbers.length === 0 && <ListRow title={text.emergency([])} />}
        </RowGroup>
        {CRISIS_KINDS.map((kind) => (
          <Fragment key={kind}>
            <SectionHeading>{text.headings[kind]}</SectionHeading>
            <RowGroup>{renderContacts(resources[kind])}</RowGroup>
          </Fragment>
        ))}
      </ScreenBody>
    </Screen>
  );
}
