const {getsAlert} = require('../../rules/delivery');
const {insertAlerts} = require('../store/alerts');
const {listUsers} = require('../store/users');

// Writes one alert for each user of the account whom the delivery rule selects.
const alertAccount = async (trx, accountId, {severity, ...alert}, now) => {
  const alerts = (await listUsers(trx, accountId))
    .filter(user => getsAlert(user, severity, now))
    .map(user => ({...alert, userId: user.id, sentAt: now}));
  if (alerts.length > 0) {
    await insertAlerts(trx, alerts);
  }
};

module.exports = {alertAccount};
