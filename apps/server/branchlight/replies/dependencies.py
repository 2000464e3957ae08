from typing import Annotated

from fastapi import Depends, Request

from branchlight.replies.runner import ReplyRunner


async def get_reply_runner(request: Request) -> ReplyRunner:
    runner: ReplyRunner = request.app.state.reply_runner
    return runner


Runner = Annotated[ReplyRunner, Depends(get_reply_runner)]
