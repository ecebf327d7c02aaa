export type AccountMainRoutes = {
  About: undefined;
  PrivacyNotice: undefined;
  Credits: undefined;
  DeleteAccount: undefined;
};
