import Icon from './Icon';
import ListRow from './ListRow';
import RowGroup from './RowGroup';
import Sheet from './Sheet';

/**
 * Lists `options` (ListRow props with a `value`) and closes with the chosen value. The option
 * whose value equals `selectedValue` is ticked.
 */
export default function MenuSheet({ title, subtitle, options, selectedValue, onClose }) {
  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <RowGroup>
        {options.map(({ value, ...rowProps }) => {
          const isSelected = value === selectedValue;
          return (
            <ListRow
              key={value}
              aria-selected={isSelected}
              trailing={isSelected && <Icon name="checkmark-circle" size={22} color="accent" />}
              onPress={() => onClose(value)}
              {...rowProps}
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
}
