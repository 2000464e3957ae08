from fastapi import APIRouter

from branchlight.catalog.schemas import ModelInfoPage
from branchlight.catalog.service import list_model_infos
from branchlight.dependencies import Context, CurrentUser, DatabaseSession

router = APIRouter(tags=["models"])


@router.get("/models")
async def list_models(
    context: Context, user: CurrentUser, session: DatabaseSession
) -> ModelInfoPage:
    items = await list_model_infos(
        session, user_id=user.id, catalog=context.catalog, gateway=context.services.model_gateway
    )
    return ModelInfoPage(items=items)
