import {useMemo} from 'react';
import Notice from '../../components/feedback/Notice';
import WeighInCard from '../../components/WeighInCard';
import type {ParsedWeighIn} from '../../rules/csv/readRows';
import type {Summary} from '../../rules/csv/summary';
import {lastOf} from '../../rules/lists';
import type {WeighIn} from '../../rules/records/records';
import {compareWeighIns} from '../../rules/weighIns/weighIns';
import ImportChart from './ImportChart';

type ImportPreviewProps = {summary: Summary};

const asWeighIn = (row: ParsedWeighIn, index: number): WeighIn => ({
  ...row,
  id: String(index),
  source: 'import',
  healthSampleId: null,
  writtenToHealth: false,
  enteredAt: index,
});

/** The chart of what will come in, and its first and last weigh-ins. */
const ImportPreview = ({summary: {fresh, remarks}}: ImportPreviewProps) => {
  const weighIns = useMemo(
    () => fresh.map(asWeighIn).sort(compareWeighIns),
    [fresh],
  );
  if (weighIns.length === 0) {
    return (
      <Notice
        icon="document-text"
        tone="caution"
        title="Nothing new to import"
        message={
          remarks.join(' ') ||
          'No row has a usable date and weight. Try other choices.'
        }
      />
    );
  }
  return (
    <>
      <ImportChart weighIns={weighIns} remarks={remarks} />
      {[...new Set([weighIns[0], lastOf(weighIns)])].map(weighIn => (
        <WeighInCard key={weighIn.id} weighIn={weighIn} />
      ))}
    </>
  );
};

export default ImportPreview;
