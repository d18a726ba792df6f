import { Fragment, useState } from 'react';

import { NO_FILTERS } from '../../hooks/useEntrySearch';
import { strings } from '../../i18n';
import { AXES, LABELS_BY_AXIS } from '../../utils/labels';
import Button from '../Button';
import Pill from '../Pill';
import Row from '../Row';
import SectionHeading from '../SectionHeading';
import Sheet from '../Sheet';
import DateRangeFilter from './DateRangeFilter';

const FILTER_KEYS = { dimension: 'dimensions', lifeArea: 'lifeAreas', kind: 'kinds' };

/** Edits the chip and date filters. Each change applies at once, through `onChange`. */
export default function FilterSheet({ initialFilters, onChange, onClose }) {
  const [filters, setFilters] = useState(initialFilters);

  const updateFilters = (changes) => {
    const nextFilters = { ...filters, ...changes };
    setFilters(nextFilters);
    onChange(nextFilters);
  };
  const toggleLabel = (key, label) => {
    const others = filters[key].filter((other) => other !== label);
    updateFilters({ [key]: filters[key].includes(label) ? others : [...others, label] });
  };

  return (
    <Sheet
      title={strings.diary.filters}
      onClose={onClose}
      trailing={
        <Button
          variant="link"
          label={strings.diary.clearAll}
          onPress={() => updateFilters(NO_FILTERS)}
        />
      }
      footer={<Button label={strings.diary.showEntries} onPress={onClose} />}
    >
      {AXES.map((axis) => (
        <Fragment key={axis}>
          <SectionHeading>{strings.labels.axis[axis]}</SectionHeading>
          <Row isWrapping>
            {LABELS_BY_AXIS[axis].map((label) => {
              const isSelected = filters[FILTER_KEYS[axis]].includes(label);
              return (
                <Pill
                  key={label}
                  role="checkbox"
                  aria-checked={isSelected}
                  label={strings.labels[axis][label]}
                  isSelected={isSelected}
                  onPress={() => toggleLabel(FILTER_KEYS[axis], label)}
                />
              );
            })}
          </Row>
        </Fragment>
      ))}
      <SectionHeading>{strings.diary.dates}</SectionHeading>
      <DateRangeFilter
        fromDate={filters.fromDate}
        toDate={filters.toDate}
        onChange={updateFilters}
      />
    </Sheet>
  );
}
