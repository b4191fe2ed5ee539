export const navigation = {
  menu: "Menu",
  closeMenu: "Close menu",
  Home: "Home",
  Visits: "Visits",
  ActionItems: "Action items",
  Requests: "Tasks & requests",
  Branches: "Branches",
  Templates: "Templates",
  Users: "Users",
  Settings: "Settings",
} as const
