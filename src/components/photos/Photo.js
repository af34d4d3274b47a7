import { Image, View } from 'react-native';
import { FILL } from '../../constants/theme';
import { makeStyles } from '../../utils/theming';
import { Icon } from '../kit';

/** A photo, or a tinted tile while there is none. A null uri means that it is missing. */
const Photo = ({ uri, label, isWhole, style }) => {
  const styles = useStyles();
  return (
    <View
      style={[styles.frame, !isWhole && styles.tinted, style]}
      {...(label && { accessible: true, role: 'img', 'aria-label': label })}
    >
      {uri ? (
        <Image
          source={{ uri }}
          resizeMode={isWhole ? 'contain' : 'cover'}
          resizeMethod={isWhole ? 'scale' : 'resize'}
          style={FILL}
        />
      ) : (
        <Icon
          name={uri === null ? 'image-off-outline' : 'home-outline'}
          size={28}
        />
      )}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  tinted: { backgroundColor: colors.tint },
}));

export default Photo;
