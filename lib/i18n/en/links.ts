export const links = {
  title: 'Link',
  addToOpen: 'Add this host to open',
  notPublic:
    '{{host}} does not show this pull request to visitors. Add it with a token that can read the repository.',
  notRead: '{{host}} is not one of your hosts, and could not be read as a visitor.',
  addHost: 'Add this host',
  broken: 'This link names no pull request',
  brokenDetail: 'Part of it may have been cut off. Ask the sender for the whole link.',
  notOpenable: 'Only web and mail links can be opened.',
  noApp: 'No app on this phone opens this link.',
};
