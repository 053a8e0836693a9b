const SMTP_TIMEOUT_MS = 15000;

// Gives `send`, or null when there is no SMTP server. No request waits for it: timing would show who has an account.
const createMailer = ({smtpUrl, mailFrom}, log) => {
  if (!smtpUrl) {
    return null;
  }
  const transport = require('nodemailer').createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
  });
  return ({to, subject, text}) => {
    transport
      .sendMail({from: mailFrom, to: {address: to, name: ''}, subject, text})
      .catch(error =>
        log.error(`Could not e-mail ${to}: ${error.message}. Check SMTP_URL.`),
      );
  };
};

module.exports = {createMailer};
