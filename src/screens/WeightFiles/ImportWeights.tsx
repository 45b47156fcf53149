import JobStatus from '../../components/feedback/JobStatus';
import Footnote from '../../components/Footnote';
import Button from '../../components/forms/Button';
import OptionPills from '../../components/forms/OptionPills';
import Page from '../../components/layout/Page';
import ScrollBody from '../../components/layout/ScrollBody';
import SheetHeader from '../../components/layout/SheetHeader';
import {useShowToast} from '../../contexts/ToastContext';
import {useJob} from '../../hooks/useJob';
import type {ScreenProps} from '../../routes';
import {counted} from '../../rules/words';
import {useAppDispatch} from '../../store/hooks';
import {importWeighIns} from '../../tasks/weightFiles';
import ColumnPickers from './ColumnPickers';
import ImportPreview from './ImportPreview';
import LeftOutRows from './LeftOutRows';
import {useImportDraft} from './useImportDraft';

const ImportWeights = ({navigation}: ScreenProps<'ImportWeights'>) => {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const runner = useJob();
  const {draft, fresh, chooseFile, answer} = useImportDraft(runner.run);

  const importFresh = (): void => {
    const {isSaved, undo} = dispatch(importWeighIns(fresh));
    if (isSaved) {
      showToast({
        title: `Imported ${counted(fresh.length, 'weigh-in')}`,
        onUndo: () => dispatch(undo),
      });
      navigation.goBack();
    }
  };

  const mainButton = draft ? (
    <Button
      label={
        fresh.length > 0
          ? `Import ${counted(fresh.length, 'weigh-in')}`
          : 'Import'
      }
      disabled={fresh.length === 0}
      onPress={importFresh}
    />
  ) : (
    <Button
      label="Choose a file"
      disabled={runner.percent !== null}
      onPress={chooseFile}
    />
  );

  return (
    <Page
      header={
        <SheetHeader title="Import weights" onClose={navigation.goBack} />
      }
      footer={mainButton}>
      <ScrollBody>
        {draft?.layout.questions.map(({topic, prompt, options}) => (
          <OptionPills
            key={topic}
            label={prompt}
            options={options.map(({label}, value) => ({label, value}))}
            chosen={options.findIndex(({chosen}) => chosen)}
            onChoose={index => answer(options[index].choices)}
          />
        ))}
        <JobStatus
          job={runner}
          activity="Reading the file"
          failure="This file can’t be imported"
        />
        {draft?.rows && <ImportPreview rows={draft.rows} fresh={fresh} />}
        {draft?.rows && <LeftOutRows rows={draft.rows.unusable} />}
        {draft ? (
          <>
            <ColumnPickers draft={draft} onChange={answer} />
            <Button
              look="link"
              label="Choose another file"
              onPress={chooseFile}
            />
          </>
        ) : (
          <Footnote>
            Any CSV file with dates and weights will do. You see what it holds
            before anything is saved.
          </Footnote>
        )}
      </ScrollBody>
    </Page>
  );
};

export default ImportWeights;
