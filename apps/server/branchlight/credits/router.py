from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Query
from fastapi.concurrency import run_in_threadpool

from branchlight.credits import history, purchases
from branchlight.credits.purchase_verifier import PurchaseClaim
from branchlight.credits.schemas import (
    AppStoreNotification,
    CreditHistoryPage,
    CreditPack,
    CreditPackPage,
    DailyUsagePage,
    PurchaseRequest,
    PurchaseResult,
)
from branchlight.credits.store_refunds import apply_store_refund
from branchlight.dependencies import Context, CurrentUser, DatabaseSession

MAX_UTC_OFFSET_MINUTES = 14 * 60

UtcOffsetMinutes = Annotated[
    int, Query(alias="utcOffsetMinutes", ge=-MAX_UTC_OFFSET_MINUTES, le=MAX_UTC_OFFSET_MINUTES)
]

router = APIRouter(prefix="/credits", tags=["credits"])


@router.get("/packs")
async def list_credit_packs(_user: CurrentUser, context: Context) -> CreditPackPage:
    return CreditPackPage(items=[CreditPack.model_validate(pack) for pack in context.catalog.packs])


@router.post("/verify")
async def verify_purchase(
    body: PurchaseRequest, user: CurrentUser, session: DatabaseSession, context: Context
) -> PurchaseResult:
    """Credit a store purchase. Repeating a receipt succeeds and adds nothing."""
    pack = purchases.get_pack(context.catalog, pack_id=body.pack_id)
    claim = PurchaseClaim(user_id=user.id, store=body.store, pack_id=pack.id, receipt=body.receipt)
    purchase = await run_in_threadpool(context.services.purchase_verifier.verify_purchase, claim)
    return await purchases.credit_purchase(
        session,
        user_id=user.id,
        store=body.store,
        transaction_id=purchase.transaction_id,
        credit_amount=pack.credit_amount * purchase.quantity,
    )


@router.post("/app-store-notifications", include_in_schema=False)
async def receive_app_store_notification(
    body: AppStoreNotification, session: DatabaseSession, context: Context
) -> None:
    """Called by Apple, not by the app. The payload's signature authenticates the request."""
    verifier = context.services.purchase_verifier
    if refund := await run_in_threadpool(verifier.decode_apple_refund, body.signed_payload):
        await apply_store_refund(session, refund=refund)


@router.get("/history")
async def list_credit_history(
    user: CurrentUser, session: DatabaseSession, context: Context, cursor: str | None = None
) -> CreditHistoryPage:
    """List purchases and net reply charges, newest first. Refunded replies are omitted."""
    return await history.list_history(
        session, user_id=user.id, catalog=context.catalog, cursor=cursor
    )


@router.get("/usage")
async def list_daily_usage(
    user: CurrentUser, session: DatabaseSession, utc_offset_minutes: UtcOffsetMinutes = 0
) -> DailyUsagePage:
    items = await history.list_daily_usage(
        session, user_id=user.id, utc_offset=timedelta(minutes=utc_offset_minutes)
    )
    return DailyUsagePage(items=items)
