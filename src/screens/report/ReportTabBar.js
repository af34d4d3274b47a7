import { SHORT_DISCLAIMER } from '@gablewise/core/notices';
import { useCallback, useEffect, useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { AppText, Icon, Touchable } from '../../components/kit';
import { useOpenReport } from '../../hooks/useOpenReport';
import { useIsKeyboardOpen } from '../../utils/keyboard';
import { makeStyles } from '../../utils/theming';
import ReportNotice from './ReportNotice';

const LEAST_TAB_WIDTH = 82;
const MOST_LABEL_GROWTH = 1.4;

// Where not all fit, part of a tab shows at the edge, which says that the bar scrolls.
const tabWidthFor = ({ width, fontScale }, count) => {
  const fitting =
    width / (LEAST_TAB_WIDTH * Math.min(fontScale, MOST_LABEL_GROWTH));
  return width / (fitting >= count ? count : Math.round(fitting) - 0.35);
};

const ReportTabBar = ({ state, descriptors, navigation, insets }) => {
  const styles = useStyles();
  const { conversionNote } = useOpenReport().display;
  const screen = useWindowDimensions();
  const tabWidth = tabWidthFor(screen, state.routes.length);
  const isKeyboardOpen = useIsKeyboardOpen();
  const scroller = useRef(null);

  const x = Math.max(0, (state.index + 0.5) * tabWidth - screen.width / 2);
  const centerCurrentTab = useCallback(() => {
    scroller.current?.scrollTo({ x });
  }, [x]);
  useEffect(centerCurrentTab, [centerCurrentTab]);
  if (isKeyboardOpen) return null;

  return (
    <>
      <ReportNotice />
      <AppText
        variant="caption"
        tone="muted"
        align="center"
        maxFontSizeMultiplier={MOST_LABEL_GROWTH}
        style={styles.disclaimer}
      >
        {[conversionNote, SHORT_DISCLAIMER].filter(Boolean).join('\n')}
      </AppText>
      <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
        <ScrollView
          ref={scroller}
          role="tablist"
          horizontal
          showsHorizontalScrollIndicator={false}
          onContentSizeChange={centerCurrentTab}
        >
          {state.routes.map(({ key, name }, index) => {
            const isCurrent = index === state.index;
            const tone = isCurrent ? 'link' : 'muted';
            return (
              <Touchable
                key={key}
                role="tab"
                label={name}
                aria-selected={isCurrent}
                style={[styles.tab, { width: tabWidth }]}
                onPress={() => navigation.navigate(name)}
              >
                <View style={[styles.pill, isCurrent && styles.current]}>
                  <Icon
                    name={descriptors[key].options.icon}
                    tone={tone}
                    size={22}
                  />
                </View>
                <AppText
                  variant="tag"
                  tone={tone}
                  align="center"
                  maxFontSizeMultiplier={MOST_LABEL_GROWTH}
                >
                  {name}
                </AppText>
              </Touchable>
            );
          })}
        </ScrollView>
      </View>
    </>
  );
};

const useStyles = makeStyles(({ colors, shadows }) => ({
  disclaimer: { paddingHorizontal: 8, paddingVertical: 5, fontSize: 11 },
  bar: {
    borderTopLeftRadius: 16,
    borderTopRightRadius: 16,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  tab: {
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 3,
    paddingTop: 9,
    paddingBottom: 12,
  },
  pill: {
    paddingHorizontal: 15,
    paddingVertical: 4,
    borderRadius: 15,
    backgroundColor: colors.card,
  },
  current: { backgroundColor: colors.tint },
}));

export default ReportTabBar;
