import {aPhone} from './phone';

/** A phone on which the user has already tapped Connect and allowed everything. */
export const aConnectedPhone = ({settings = {}, ...records} = {}) => {
  const phone = aPhone({
    ...records,
    settings: {
      healthConnected: true,
      healthRead: true,
      healthWrite: true,
      ...settings,
    },
  });
  Object.assign(phone.health.state, {askedToRead: true, askedToWrite: true});
  return phone;
};

export const kgsInHealth = phone =>
  phone.health.state.samples.map(({weightKg}) => weightKg);
