import {useMemo} from 'react';
import Notice from '../../components/feedback/Notice';
import WeighInCard from '../../components/WeighInCard';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import type {ParsedWeighIn, RowsRead} from '../../rules/csv/readRows';
import {importSummary} from '../../rules/csv/summary';

type ImportPreviewProps = {rows: RowsRead; fresh: ParsedWeighIn[]};

const ROWS_SHOWN = 3;

const ImportPreview = ({rows, fresh}: ImportPreviewProps) => {
  const summary = useMemo(() => importSummary(rows, fresh), [rows, fresh]);
  useAnnouncement(summary.title);
  return (
    <>
      <Notice icon="document-text" {...summary} />
      {fresh.slice(0, ROWS_SHOWN).map((weighIn, index) => (
        <WeighInCard key={index} weighIn={weighIn} />
      ))}
    </>
  );
};

export default ImportPreview;
