import { useEffect, useEffectEvent, useState } from 'react';
import { Image, ScrollView, StyleSheet } from 'react-native';
import { COLUMN, THEMES } from '../../../src/constants/theme';

const drawPage = async page => {
  const viewport = page.getViewport({ scale: 2 });
  const canvas = Object.assign(document.createElement('canvas'), {
    width: viewport.width,
    height: viewport.height,
  });
  await page.render({ canvas, viewport }).promise;
  return {
    uri: canvas.toDataURL('image/jpeg'),
    aspectRatio: viewport.width / viewport.height,
  };
};

const drawPages = async uri => {
  const [{ getDocumentProxy }, response] = await Promise.all([
    import('unpdf'),
    fetch(uri),
  ]);
  const pdf = await getDocumentProxy(await response.arrayBuffer());
  return Promise.all(
    Array.from({ length: pdf.numPages }, (_, index) =>
      pdf.getPage(index + 1).then(drawPage),
    ),
  );
};

const PdfView = ({ uri, style, onError }) => {
  const [pages, setPages] = useState([]);
  const fail = useEffectEvent(onError);
  useEffect(() => {
    drawPages(uri).then(setPages, error => fail(error));
  }, [uri]);

  return (
    <ScrollView tabIndex={0} style={style} contentContainerStyle={styles.pages}>
      {pages.map(({ aspectRatio, ...source }, index) => (
        <Image
          key={index}
          aria-label={`Page ${index + 1}`}
          source={source}
          style={[styles.page, { aspectRatio }]}
        />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  pages: { ...COLUMN, gap: 12, padding: 16 },
  page: { width: '100%', boxShadow: THEMES.light.shadows.raised },
});

export default PdfView;
