from sqlalchemy import select

from kickslot.accounts.models import Role, User
from kickslot.core.clock import format_local_time
from kickslot.core.runtime import Transaction
from kickslot.matches.events import get_match_link, publish_match_change
from kickslot.matches.models import Match
from kickslot.matches.results import describe_result, get_teams_by_side
from kickslot.notifications.models import NotificationKind
from kickslot.notifications.service import notify_users
from kickslot.realtime.service import publish_change
from kickslot.results.models import ResultReport
from kickslot.tournaments.result_rules import ResultRules

ADMIN_LINK = "/notifications"


def announce_report(
    transaction: Transaction, match: Match, rules: ResultRules, report: ResultReport, is_edit: bool
) -> None:
    """Notify the other captain, or the organiser if the other team has none."""
    assert report.confirms_at is not None
    [opponent] = [team for side, team in get_teams_by_side(match).items() if side != report.side]
    recipient_id = opponent.captain_id or rules.organiser_id
    deadline = format_local_time(report.confirms_at, match.time_zone)
    text = f"{describe_result(match, report.result)}. It counts unless you object by {deadline}."
    publish_match_change(transaction, match)
    publish_change(transaction, [recipient_id], "matches")
    notify_users(
        transaction,
        [recipient_id],
        NotificationKind.RESULT,
        title="Result edited" if is_edit else "Result reported",
        body=text,
        link=get_match_link(match),
        email_text=text,
        collapse_key=f"result:{match.id}",
    )


def announce_dispute(
    transaction: Transaction, match: Match, rules: ResultRules, reports: list[ResultReport]
) -> None:
    """Notify the reporting captain, the organiser and every admin."""
    report, dispute = reports
    teams = get_teams_by_side(match)
    text = (
        f"Reported: {describe_result(match, report.result)}. "
        f"{teams[dispute.side].public_name} say: {describe_result(match, dispute.result)}."
    )
    involved_ids = {teams[report.side].captain_id, rules.organiser_id}
    admin_ids = set(transaction.session.scalars(select(User.id).where(User.role == Role.ADMIN)))
    publish_match_change(transaction, match)
    # An admin cannot open a friendly match in the app, and decides it in the back-office.
    for user_ids, link in (
        (involved_ids, get_match_link(match)),
        (admin_ids - involved_ids, get_match_link(match) if match.tournament_id else ADMIN_LINK),
    ):
        notify_users(
            transaction,
            user_ids,
            NotificationKind.RESULT,
            title="Result disputed",
            body=text,
            link=link,
            email_text=f"{text}\n\nReason: {dispute.reason}",
            collapse_key=f"result:{match.id}",
        )


def announce_discarded_report(
    transaction: Transaction, match: Match, report: ResultReport, cause: str
) -> None:
    publish_match_change(transaction, match)
    notify_users(
        transaction,
        [report.reporter_id],
        NotificationKind.RESULT,
        title="Result not confirmed",
        body=f"{describe_result(match, report.result)}. {cause}",
        link=get_match_link(match),
    )
