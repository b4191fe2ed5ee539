import { account } from "./account"
import { actionItems } from "./action-items"
import { assessment } from "./assessment"
import { branches } from "./branches"
import { common } from "./common"
import { errors } from "./errors"
import { followUps } from "./follow-ups"
import { home } from "./home"
import { navigation } from "./navigation"
import { photos } from "./photos"
import { report } from "./report"
import { requests } from "./requests"
import { settings } from "./settings"
import { sync } from "./sync"
import { templates } from "./templates"
import { users } from "./users"
import { validation } from "./validation"
import { visits } from "./visits"

export const ar = {
  account,
  actionItems,
  assessment,
  branches,
  common,
  errors,
  followUps,
  home,
  navigation,
  photos,
  report,
  requests,
  settings,
  sync,
  templates,
  users,
  validation,
  visits,
}
