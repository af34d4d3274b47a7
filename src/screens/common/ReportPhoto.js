import { memo } from 'react';
import Photo from '../../components/photos/Photo';
import { FILL } from '../../constants/theme';
import { usePhotoUri } from '../../hooks/usePhotoUri';

const ReportPhoto = ({ reportId, photoId, style = FILL, ...props }) => (
  <Photo uri={usePhotoUri(reportId, photoId)} style={style} {...props} />
);

export default memo(ReportPhoto);
