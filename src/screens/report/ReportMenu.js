import { useNavigation } from '@react-navigation/native';
import { Divider, ListRow } from '../../components/kit';
import Sheet from '../../components/overlays/Sheet';
import { useReport } from '../../hooks/useReport';
import { isGenerating } from '../../utils/reportRecord';

const ReportMenu = ({ title, record, onOpen, onClose }) => {
  const navigation = useNavigation();
  const isLoaded = Boolean(useReport(record.id).report);
  const goTo = screen => () => {
    onClose();
    navigation.navigate(screen, { id: record.id });
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <ListRow
        icon="file-document-outline"
        title="Preview PDF"
        detail="See what a lender receives"
        onPress={goTo('PdfPreview')}
      />
      {isLoaded && (
        <ListRow
          icon="home-edit-outline"
          title="Edit details"
          detail="Correct the facts or photos, and analyze again"
          onPress={goTo(isGenerating(record) ? 'Generating' : 'Address')}
        />
      )}
      <ListRow
        icon="rename-outline"
        title="Rename"
        onPress={() => onOpen('rename')}
      />
      <Divider />
      <ListRow
        icon="trash-can-outline"
        title="Delete"
        tone="danger"
        trailing={null}
        onPress={() => onOpen('delete')}
      />
    </Sheet>
  );
};

export default ReportMenu;
