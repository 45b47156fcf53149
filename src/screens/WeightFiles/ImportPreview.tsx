import {useMemo} from 'react';
import Notice from '../../components/Notice';
import {useAnnouncement} from '../../components/useAnnouncement';
import WeighInCard from '../../components/WeighInCard';
import type {FileReading, RowsRead} from '../../rules/csv/readRows';
import {importSummary} from '../../rules/csv/summary';

type ImportPreviewProps = {rows: RowsRead; fresh: FileReading[]};

const ROWS_SHOWN = 3;

const ImportPreview = ({rows, fresh}: ImportPreviewProps) => {
  const summary = useMemo(() => importSummary(rows, fresh), [rows, fresh]);
  useAnnouncement(summary.title);
  return (
    <>
      <Notice icon="document-text" {...summary} />
      {fresh.slice(0, ROWS_SHOWN).map((reading, index) => (
        <WeighInCard key={index} weighIn={reading} />
      ))}
    </>
  );
};

export default ImportPreview;
