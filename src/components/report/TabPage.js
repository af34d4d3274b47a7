import { StyleSheet } from 'react-native';
import { FadeIn } from '../kit';
import FormScroll from '../layout/FormScroll';

const TabPage = ({ hero, children, ...props }) => (
  <FormScroll {...props}>
    {hero}
    <FadeIn style={[styles.content, hero && styles.overHero]}>
      {children}
    </FadeIn>
  </FormScroll>
);

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 12, padding: 16 },
  overHero: { marginTop: -40, paddingTop: 0 },
});

export default TabPage;
