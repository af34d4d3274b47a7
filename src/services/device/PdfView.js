import { ActivityIndicator } from 'react-native';
import Pdf from 'react-native-pdf';

const renderSpinner = () => <ActivityIndicator />;

const PdfView = ({ uri, style, onError }) => (
  <Pdf
    source={{ uri }}
    style={style}
    trustAllCerts={false}
    renderActivityIndicator={renderSpinner}
    onError={() => onError('The PDF could not be shown. Try again.')}
  />
);

export default PdfView;
