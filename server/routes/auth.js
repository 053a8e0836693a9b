const {checkFields, line} = require('../../rules/fields');
const {checkEmail, checkSignIn} = require('../../rules/userInput');
const {valid} = require('../errors');
const {endSessions, refreshSession, startSession} = require('../sessions');
const {redeemCode, sendCode} = require('../signInCodes');
const {userView} = require('../views/records');
const {allow, bearerToken, perMinute} = require('./access');
const {bodyOf} = require('./input');

const sessionView = session => ({...session, user: userView(session.user)});

const REFRESH_FIELDS = {refreshToken: line(1000, 'Send the refresh token')};

module.exports = (app, context) => {
  app.post('/auth/request', allow('anyone', perMinute(60)), async request => {
    const {email} = valid(checkEmail(bodyOf(request)));
    return {delivery: await sendCode(context, email)};
  });

  app.post('/auth/verify', allow('anyone', perMinute(120)), async request => {
    const user = await redeemCode(context, valid(checkSignIn(bodyOf(request))));
    return sessionView(await startSession(context, user));
  });

  app.post('/auth/refresh', allow('anyone', perMinute(600)), async request => {
    const {refreshToken} = valid(checkFields(REFRESH_FIELDS, bodyOf(request)));
    return sessionView(await refreshSession(context, refreshToken));
  });

  app.post(
    '/auth/signout',
    allow('anyone', perMinute(600)),
    async (request, reply) => {
      const tokens = [bearerToken(request), bodyOf(request).refreshToken];
      await endSessions(
        context,
        tokens.filter(token => typeof token === 'string'),
      );
      return reply.code(204).send();
    },
  );
};
