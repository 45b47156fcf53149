import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Footnote from '../../components/Footnote';
import Button from '../../components/forms/Button';
import DateField from '../../components/forms/DateField';
import Page from '../../components/layout/Page';
import ScrollBody from '../../components/layout/ScrollBody';
import SheetHeader from '../../components/layout/SheetHeader';
import type {ScreenProps} from '../../routes';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectPhotos} from '../../store/slices/photos';
import {selectToday} from '../../store/slices/session';
import {redatePhotos} from '../../tasks/photos';
import {CORNER} from '../../theme/sizes';
import VaultImage from './VaultImage';

const MOST_COLUMNS = 3;

const WORDING = {
  one: {
    title: 'When was this taken?',
    note: 'This photo came with no date. Give it one to see your weight at the time.',
  },
  several: {
    title: 'When were these taken?',
    note: 'These photos came with no date. They all get this one, and you can change each later.',
  },
};

/** Asks for the date of photos that have none. They are already saved, so closing it loses nothing. */
const PhotoDate = ({navigation, route}: ScreenProps<'PhotoDate'>) => {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const photos = useAppSelector(selectPhotos).filter(({id}) =>
    route.params.photoIds.includes(id),
  );
  const [day, setDay] = useState(today);
  const {title, note} = photos.length === 1 ? WORDING.one : WORDING.several;
  const columns = Math.min(photos.length, MOST_COLUMNS);

  const saveDate = (): void => {
    if (navigation.isFocused() && dispatch(redatePhotos(photos, day))) {
      navigation.goBack();
    }
  };

  return (
    <Page
      header={<SheetHeader title={title} onClose={navigation.goBack} />}
      footer={
        <Button
          label={day === today ? 'Taken today' : 'Save'}
          onPress={saveDate}
        />
      }>
      <ScrollBody>
        <DateField
          label="Date taken"
          day={day}
          latest={today}
          onChange={setDay}
        />
        <Footnote>{note}</Footnote>
        <View style={styles.grid}>
          {photos.map(photo => (
            <View
              key={photo.id}
              style={[styles.cell, {width: `${100 / columns}%`}]}>
              <View style={styles.picture}>
                <VaultImage photo={photo} fit="cover" />
              </View>
            </View>
          ))}
        </View>
      </ScrollBody>
    </Page>
  );
};

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -4},
  cell: {padding: 4},
  picture: {aspectRatio: 3 / 4, borderRadius: CORNER, overflow: 'hidden'},
});

export default PhotoDate;
