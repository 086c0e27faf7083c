import { SectionList, StyleSheet } from 'react-native';

import { CENTERED_COLUMN, SIZES } from '../styles/theme';
import { AppText } from './AppText';
import { Card } from './Card';

/** Each of `sections` is {title, data, renderItem}. One without data shows its `emptyText`, if any. */
export function SectionedList({ sections, ...listProps }) {
  return (
    <SectionList
      sections={sections.filter((section) => section.data.length > 0 || section.emptyText)}
      renderSectionHeader={({ section }) => (
        <AppText role="heading" variant="label" color="textVariant" style={styles.title}>
          {section.title}
        </AppText>
      )}
      renderSectionFooter={({ section }) =>
        section.data.length === 0 && (
          <Card>
            <AppText color="textVariant">{section.emptyText}</AppText>
          </Card>
        )
      }
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...CENTERED_COLUMN, gap: 8, padding: SIZES.gutter },
  title: { marginTop: 2 },
});
