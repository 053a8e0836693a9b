const ipaddr = require('ipaddr.js');

// Metadata services outside the link-local ranges: Alibaba, Azure, Oracle, AWS, Google.
const METADATA_ADDRESSES = [
  '100.100.100.200',
  '168.63.129.16',
  '192.0.0.192',
  'fd00:ec2::254',
  'fd20:ce::254',
];

const REFUSED_ADDRESS_MESSAGE =
  'Link-local and cloud metadata addresses are not checked';

const withoutIpv6Wrapping = address =>
  ['ipv4Mapped', 'rfc6052', 'rfc6145'].includes(address.range())
    ? ipaddr.fromByteArray(address.toByteArray().slice(-4))
    : address;

// Takes an IP address or a name. Names pass: they are judged once resolved.
const isRefusedAddress = host => {
  if (!ipaddr.isValid(host)) {
    return false;
  }
  const address = withoutIpv6Wrapping(ipaddr.parse(host.split('%')[0]));
  return (
    address.range() === 'linkLocal' ||
    METADATA_ADDRESSES.includes(address.toString())
  );
};

module.exports = {REFUSED_ADDRESS_MESSAGE, isRefusedAddress};
