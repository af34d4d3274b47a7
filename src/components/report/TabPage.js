import { ScrollView, StyleSheet } from 'react-native';
import { COLUMN } from '../../constants/theme';
import { FadeIn } from '../kit';

const TabPage = ({ hero, children, ...props }) => (
  <ScrollView
    tabIndex={0}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={styles.column}
    {...props}
  >
    {hero}
    <FadeIn style={[styles.content, hero && styles.overHero]}>
      {children}
    </FadeIn>
  </ScrollView>
);

const styles = StyleSheet.create({
  column: { ...COLUMN, flexGrow: 1 },
  content: { flexGrow: 1, gap: 12, padding: 16 },
  overHero: { marginTop: -40, paddingTop: 0 },
});

export default TabPage;
