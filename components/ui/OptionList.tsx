import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CardList } from '@/components/swipe/CardList';
import { space, themed, TOUCH, useColors } from '@/lib/theme';
import { Box } from './host';
import { Icon } from './Icon';
import { SearchField } from './SearchField';
import { Touchable } from './Touchable';
import { Txt } from './Txt';

export interface ListOption {
  value: string;
  /** A code, such as a registration or a chapter number. */
  code?: string;
  label: string;
  hint?: string;
}

export interface OptionListProps {
  searchLabel: string;
  optionsFor: (search: string) => ListOption[];
  selected?: string;
  onPick: (value: string, search: string) => void;
  /** Shown under the search field: what to offer besides the options. */
  extra?: (search: string, found: ListOption[]) => ReactNode;
}

/** A searchable list of choices, to fill a tall `Sheet`. */
export function OptionList({ searchLabel, optionsFor, selected, onPick, extra }: OptionListProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [search, setSearch] = useState('');
  const options = optionsFor(search);
  return (
    <>
      <SearchField label={searchLabel} value={search} onChange={setSearch} testID="field-optionSearch" />
      {extra && <Box style={styles.extra}>{extra(search, options)}</Box>}
      <CardList
        items={options.map((option) => ({ key: option.value, ...option }))}
        subject={search}
        renderItem={({ item }) => (
          <Touchable
            onPress={() => onPick(item.value, search)}
            testID={`option-${item.value}`}
            style={styles.option}
          >
            {!!item.code && (
              <Txt code tone="action">
                {item.code}
              </Txt>
            )}
            <Txt style={styles.label}>{item.label}</Txt>
            {!!item.hint && (
              <Txt variant="caption" tone="muted">
                {item.hint}
              </Txt>
            )}
            {item.value === selected && <Icon name="checkmark" color={colors.action} />}
          </Touchable>
        )}
      />
    </>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    extra: { paddingHorizontal: space.lg, paddingVertical: space.xs, gap: space.sm },
    option: {
      minHeight: TOUCH + space.xs,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.md,
      paddingHorizontal: space.lg,
      paddingVertical: space.sm,
      borderBottomWidth: 1,
      borderBottomColor: colors.divider,
    },
    label: { flex: 1 },
  }),
);
