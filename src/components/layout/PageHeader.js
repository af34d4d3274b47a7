import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useIsKeyboardOpen } from '../../utils/keyboard';
import { AppText, IconButton, Row, Stack } from '../kit';
import BrandPanel from './BrandPanel';

const SHORT_SCREEN = 600;

/** Shrinks to one line when the keyboard or a small screen needs the room. */
const PageHeader = ({ title, subtitle, aside, isSlim, children }) => {
  const navigation = useNavigation();
  const isKeyboardOpen = useIsKeyboardOpen();
  const isOneLine =
    useWindowDimensions().height < SHORT_SCREEN || isKeyboardOpen || isSlim;
  const heading = (
    <AppText
      role="heading"
      variant={isOneLine ? 'section' : 'title'}
      tone="white"
      numberOfLines={2}
    >
      {title}
    </AppText>
  );
  return (
    <BrandPanel style={styles.panel}>
      <Row gap={0} style={styles.bar}>
        <IconButton
          icon="arrow-left"
          label="Back"
          isRepeatable
          tone="white"
          onPress={() => navigation.goBack()}
        />
        <Stack grow>{isOneLine && heading}</Stack>
        {aside}
      </Row>
      {!isOneLine && (
        <Stack gap={2} style={styles.body}>
          {heading}
          {subtitle ? (
            <AppText tone="white" numberOfLines={2}>
              {subtitle}
            </AppText>
          ) : null}
        </Stack>
      )}
      {children && <Stack style={styles.body}>{children}</Stack>}
    </BrandPanel>
  );
};

const styles = StyleSheet.create({
  panel: { borderBottomLeftRadius: 24, borderBottomRightRadius: 24 },
  bar: { paddingHorizontal: 10, paddingVertical: 7 },
  body: { paddingHorizontal: 20, paddingBottom: 20 },
});

export default PageHeader;
