const ROLE_LABELS = {
  owner: 'Owner',
  operations_admin: 'Operations Admin',
  viewer: 'Viewer',
};

const ASSIGNABLE_ROLES = ['operations_admin', 'viewer'];

const ROLES_THAT_MAY = {
  view: Object.keys(ROLE_LABELS),
  edit: ['owner', 'operations_admin'],
  receiveAlerts: ['owner', 'operations_admin'],
  manageTeam: ['owner'],
};

const may = (user, ability) => ROLES_THAT_MAY[ability].includes(user.role);

module.exports = {ROLE_LABELS, ASSIGNABLE_ROLES, may};
