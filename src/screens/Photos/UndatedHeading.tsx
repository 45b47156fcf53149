import AppText from '../../components/AppText';
import Button from '../../components/forms/Button';
import Row from '../../components/layout/Row';
import {photoDateText} from '../../rules/photos/photoDates';
import type {Photo} from '../../rules/records/records';
import {usePhotoQuestions} from './usePhotoQuestions';

type UndatedHeadingProps = {photos: Photo[]};

const UndatedHeading = ({photos}: UndatedHeadingProps) => {
  const {askForDate} = usePhotoQuestions();
  return (
    <Row spread>
      <AppText type="figure">{photoDateText(photos[0])}</AppText>
      <Button
        look="link"
        icon="calendar-outline"
        label="Set date"
        onPress={() => askForDate(photos)}
      />
    </Row>
  );
};

export default UndatedHeading;
