const {generateKeyPairSync} = require('node:crypto');
const {md, pki} = require('node-forge');
const {DAY} = require('../../rules/time');

const PEM = {type: 'pkcs1', format: 'pem'};
let serial = 1;

// Gives {key, cert} in PEM. With no `issuer` it is self-signed; with no `host` it is an authority.
const issue = ({name, issuer, host, daysLeft = 90}) => {
  const pair = generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: PEM,
    privateKeyEncoding: PEM,
  });
  const subject = [{name: 'commonName', value: name ?? host}];
  const cert = pki.createCertificate();
  cert.publicKey = pki.publicKeyFromPem(pair.publicKey);
  cert.serialNumber = String(1000 + serial++);
  cert.validity.notBefore = new Date(Date.now() - 30 * DAY);
  cert.validity.notAfter = new Date(Date.now() + daysLeft * DAY);
  cert.setSubject(subject);
  cert.setIssuer(issuer?.subject ?? subject);
  cert.setExtensions([
    host
      ? {name: 'subjectAltName', altNames: [{type: 2, value: host}]}
      : {name: 'basicConstraints', cA: true},
  ]);
  cert.sign(
    pki.privateKeyFromPem(issuer?.key ?? pair.privateKey),
    md.sha256.create(),
  );
  return {key: pair.privateKey, cert: pki.certificateToPem(cert), subject};
};

module.exports = {issue};
