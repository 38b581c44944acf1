package app.runninglifting.system

import android.os.SystemClock
import com.facebook.react.ReactApplication
import com.facebook.react.ReactHost
import com.facebook.react.bridge.Arguments
import com.facebook.react.bridge.UiThreadUtil
import com.facebook.react.common.LifecycleState
import com.facebook.react.jstasks.HeadlessJsTaskConfig
import com.facebook.react.jstasks.HeadlessJsTaskContext
import com.google.android.gms.wearable.MessageEvent
import com.google.android.gms.wearable.WearableListenerService
import java.util.concurrent.atomic.AtomicInteger

private const val TASK = "WatchMessage"
private const val WAIT_MS = 10_000L
private const val POLL_MS = 50L

/** Hands a watch's message to the app while that is frozen or closed. The watch resends a lost one. */
class WatchMessageService : WearableListenerService() {
  // Runs off the main thread. The system keeps the process going until it returns.
  override fun onMessageReceived(event: MessageEvent) {
    val host = (application as ReactApplication).reactHost ?: return
    // In front, the watch library's own listener has it.
    if (host.lifecycleState == LifecycleState.RESUMED) return

    UiThreadUtil.runOnUiThread(Runnable { host.start() })
    if (!waitUntil { isRunning(host) }) return
    val tasks = HeadlessJsTaskContext.getInstance(host.currentReactContext ?: return)

    val data = Arguments.createMap()
    data.putString("payload", String(event.data, Charsets.UTF_8))
    val config = HeadlessJsTaskConfig(TASK, data, WAIT_MS, true)
    val taskId = AtomicInteger(0)
    UiThreadUtil.runOnUiThread(Runnable { taskId.set(tasks.startTask(config)) })
    waitUntil { taskId.get() != 0 && !tasks.isTaskRunning(taskId.get()) }
  }

  private fun isRunning(host: ReactHost): Boolean =
    host.currentReactContext?.hasActiveReactInstance() == true

  private fun waitUntil(isMet: () -> Boolean): Boolean {
    val deadline = SystemClock.elapsedRealtime() + WAIT_MS
    while (!isMet() && SystemClock.elapsedRealtime() < deadline) {
      SystemClock.sleep(POLL_MS)
    }
    return isMet()
  }
}
