import JobStatus from '../../components/feedback/JobStatus';
import Notice from '../../components/feedback/Notice';
import Footnote from '../../components/Footnote';
import Button from '../../components/forms/Button';
import Page from '../../components/layout/Page';
import ScrollBody from '../../components/layout/ScrollBody';
import SheetHeader from '../../components/layout/SheetHeader';
import {useJob} from '../../hooks/useJob';
import {useUndoable} from '../../hooks/useUndoable';
import type {ScreenProps} from '../../routes';
import {counted} from '../../rules/words';
import {importWeighIns} from '../../tasks/importWeighIns';
import ColumnPickers from './ColumnPickers';
import ImportPreview from './ImportPreview';
import LastImport from './LastImport';
import LeftOutRows from './LeftOutRows';
import QuestionPills from './QuestionPills';
import {useImportDraft} from './useImportDraft';
import {useImportSummary} from './useImportSummary';

const ImportWeights = ({navigation}: ScreenProps<'ImportWeights'>) => {
  const runUndoable = useUndoable();
  const runner = useJob();
  const {draft, isBackup, chooseFile, choose} = useImportDraft(runner.run);
  const {whose, summary} = useImportSummary(draft);
  const fresh = summary?.fresh ?? [];
  const count = counted(fresh.length, 'weigh-in');
  const isReading = runner.percent !== null;

  const importFrom = (fileName: string): void => {
    if (
      runUndoable(importWeighIns(fresh, fileName), {title: `Imported ${count}`})
    ) {
      navigation.goBack();
    }
  };

  const mainButton = draft ? (
    <Button
      label={fresh.length > 0 ? `Import ${count}` : 'Import'}
      disabled={fresh.length === 0}
      onPress={() => importFrom(draft.file.name)}
    />
  ) : (
    <Button label="Choose a file" disabled={isReading} onPress={chooseFile} />
  );

  return (
    <Page
      header={
        <SheetHeader title="Import weights" onClose={navigation.goBack} />
      }
      footer={mainButton}>
      {/* A new file starts at the top, where its choices are. */}
      <ScrollBody key={draft ? 'file' : 'none'}>
        {draft?.layout.questions.concat(whose ?? []).map(question => (
          <QuestionPills
            key={question.topic}
            question={question}
            onChoose={choose}
          />
        ))}
        {draft && <ColumnPickers draft={draft} onChoose={choose} />}
        <JobStatus
          job={runner}
          activity="Reading the file"
          failure="This file can’t be imported"
        />
        {isBackup && (
          <Notice
            icon="archive"
            tone="caution"
            title="This is a Weighstone backup"
            message="Choose it in Restore, which shows what it holds before it replaces anything."
            choices={[
              {label: 'Restore', onPress: () => navigation.replace('Restore')},
            ]}
          />
        )}
        {draft && !summary && !isReading && (
          <Notice
            icon="help-circle"
            title="The file leaves something open"
            message="Choose above, and you will see what comes in."
          />
        )}
        {summary && <ImportPreview summary={summary} />}
        {draft?.rows && <LeftOutRows rows={draft.rows.unusable} />}
        {draft ? (
          <Button
            look="link"
            label="Choose another file"
            disabled={isReading}
            onPress={chooseFile}
          />
        ) : (
          <Footnote>
            Any CSV file or typed list of dates and weights will do. You see how
            it is read before anything is saved.
          </Footnote>
        )}
        <LastImport />
      </ScrollBody>
    </Page>
  );
};

export default ImportWeights;
