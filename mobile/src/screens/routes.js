// Every screen, with its address in a browser. Metro loads a screen when its function is first called.
import { ActivityFormScreen } from './departures/ActivityFormScreen';
import { JoinScreen } from './accounts/JoinScreen';
import { ResetPasswordScreen } from './accounts/ResetPasswordScreen';
import { SignInScreen } from './accounts/SignInScreen';
import { SignUpScreen } from './accounts/SignUpScreen';
import { BookingScreen } from './bookings/BookingScreen';
import { BookingFormScreen } from './bookings/BookingFormScreen';
import { EditBookingScreen } from './bookings/EditBookingScreen';
import { GuestSearchScreen } from './bookings/GuestSearchScreen';
import { MoveBookingScreen } from './bookings/MoveBookingScreen';
import { CalendarScreen } from './departures/CalendarScreen';
import { AssignCrewScreen } from './crew/AssignCrewScreen';
import { AvailabilityScreen } from './crew/AvailabilityScreen';
import { InvitesScreen } from './crew/InvitesScreen';
import { MemberScreen } from './crew/MemberScreen';
import { MemberFormScreen } from './crew/MemberFormScreen';
import { ProposalScreen } from './crew/ProposalScreen';
import { UsualCrewScreen } from './crew/UsualCrewScreen';
import { DepartureScreen } from './departures/DepartureScreen';
import { DepartureFormScreen } from './departures/DepartureFormScreen';
import { MessagesScreen } from './messages/MessagesScreen';
import { PostponeScreen } from './departures/PostponeScreen';
import { BoatScreen } from './fleet/BoatScreen';
import { BoatFormScreen } from './fleet/BoatFormScreen';
import { DatedItemFormScreen } from './fleet/DatedItemFormScreen';
import { DayBoardScreen } from './fleet/DayBoardScreen';
import { DowntimeScreen } from './fleet/DowntimeScreen';
import { FaultScreen } from './fleet/FaultScreen';
import { FleetScreen } from './fleet/FleetScreen';
import { LogbookScreen } from './fleet/LogbookScreen';
import { ReseatScreen } from './fleet/ReseatScreen';
import { HeadCountScreen } from './boarding/HeadCountScreen';
import { InboxScreen } from './messages/InboxScreen';
import { ScanScreen } from './boarding/ScanScreen';
import { ScannerScreen } from './boarding/ScannerScreen';
import { CompanyScreen } from './accounts/CompanyScreen';
import { DeleteAccountScreen } from './accounts/DeleteAccountScreen';
import { PasswordScreen } from './accounts/PasswordScreen';
import { PaywallScreen } from './accounts/PaywallScreen';
import { PublicLinkScreen } from './partners/PublicLinkScreen';
import { SettingsScreen } from './accounts/SettingsScreen';
import { WaitingWritesScreen } from './accounts/WaitingWritesScreen';
import { TodayScreen } from './departures/TodayScreen';

export const TABS = {
  Today: [() => TodayScreen, '', 'sunny'],
  Calendar: [() => CalendarScreen, 'calendar', 'calendar'],
  Scan: [() => ScanScreen, 'scan', 'qr-code'],
  Fleet: [() => FleetScreen, 'fleet', 'boat'],
  Settings: [() => SettingsScreen, 'settings', 'settings'],
};

export const SIGNED_OUT = {
  SignIn: [() => SignInScreen, 'sign-in'],
  SignUp: [() => SignUpScreen, 'sign-up'],
  Join: [() => JoinScreen, 'join'],
  ResetPassword: [() => ResetPasswordScreen, 'reset-password'],
};

export const INNER = {
  Departure: [() => DepartureScreen, 'departures/:id'],
  DepartureForm: [() => DepartureFormScreen, 'departure-form'],
  Postpone: [() => PostponeScreen, 'departures/:id/postpone'],
  Messages: [() => MessagesScreen, 'departures/:id/messages'],
  Scanner: [() => ScannerScreen, 'departures/:departureId/scan'],
  HeadCount: [() => HeadCountScreen, 'departures/:departureId/boats/:boatId/count/:leg'],
  Reseat: [() => ReseatScreen, 'departures/:departureId/boats/:boatId/reseat'],
  AssignCrew: [() => AssignCrewScreen, 'departures/:departureId/boats/:boatId/crew'],
  BookingForm: [() => BookingFormScreen, 'departures/:departureId/book'],
  Booking: [() => BookingScreen, 'departures/:departureId/bookings/:id'],
  EditBooking: [() => EditBookingScreen, 'departures/:departureId/bookings/:id/edit'],
  MoveBooking: [() => MoveBookingScreen, 'departures/:departureId/bookings/:id/move'],
  GuestSearch: [() => GuestSearchScreen, 'search'],
  WaitingWrites: [() => WaitingWritesScreen, 'waiting'],
  Inbox: [() => InboxScreen, 'inbox'],
  Boat: [() => BoatScreen, 'boats/:id'],
  BoatForm: [() => BoatFormScreen, 'boat-form'],
  Logbook: [() => LogbookScreen, 'boats/:id/logbook'],
  Downtime: [() => DowntimeScreen, 'boats/:boatId/downtime'],
  Fault: [() => FaultScreen, 'boats/:boatId/fault'],
  UsualCrew: [() => UsualCrewScreen, 'boats/:id/usual-crew'],
  DayBoard: [() => DayBoardScreen, 'day-board'],
  DatedItemForm: [() => DatedItemFormScreen, 'dated-item'],
  Member: [() => MemberScreen, 'crew/:id'],
  MemberForm: [() => MemberFormScreen, 'member-form'],
  Availability: [() => AvailabilityScreen, 'crew/:id/availability'],
  Invites: [() => InvitesScreen, 'invites'],
  Proposal: [() => ProposalScreen, 'proposal'],
  ActivityForm: [() => ActivityFormScreen, 'activity-form'],
  Company: [() => CompanyScreen, 'company'],
  PublicLink: [() => PublicLinkScreen, 'public-link'],
  Paywall: [() => PaywallScreen, 'subscription'],
  Password: [() => PasswordScreen, 'password'],
  DeleteAccount: [() => DeleteAccountScreen, 'delete-account'],
};
